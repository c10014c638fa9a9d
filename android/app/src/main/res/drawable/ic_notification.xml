<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <path
        android:pathData="M31,4 L17.5,54.38 L54.38,17.5 L4,31 L54.38,44.5 L17.5,7.62 L31,58 L44.5,7.62 L7.62,44.5 L58,31 L7.62,17.5 L44.5,54.38 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
