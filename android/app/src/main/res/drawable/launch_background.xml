<!-- Visible from the launch until React Native draws SplashScreen.tsx over it. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
