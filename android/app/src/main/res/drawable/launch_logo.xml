<!-- The 160 dp logo of SplashScreen.tsx, on the 288 dp canvas of Android 12's splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:pathData="M144.00,68.00 L106.00,209.82 L209.82,106.00 L68.00,144.00 L209.82,182.00 L106.00,78.18 L144.00,220.00 L182.00,78.18 L78.18,182.00 L220.00,144.00 L78.18,106.00 L182.00,209.82 Z"
        android:strokeColor="@color/text"
        android:strokeLineJoin="round"
        android:strokeWidth="1" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M140.8,68 a3.2,3.2 0 1,0 6.4,0 a3.2,3.2 0 1,0 -6.4,0 Z" />
</vector>
