<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54.00,27.00 L40.50,77.38 L77.38,40.50 L27.00,54.00 L77.38,67.50 L40.50,30.62 L54.00,81.00 L67.50,30.62 L30.62,67.50 L81.00,54.00 L30.62,40.50 L67.50,77.38 Z"
        android:strokeColor="#000000"
        android:strokeLineJoin="round"
        android:strokeWidth="1" />
    <path
        android:fillColor="#B42318"
        android:pathData="M51.5,27 a2.5,2.5 0 1,0 5,0 a2.5,2.5 0 1,0 -5,0 Z" />
</vector>
