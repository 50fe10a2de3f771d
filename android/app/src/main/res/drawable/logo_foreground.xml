<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M34,74V52a20,20 0 0 1 40,0v22"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
    <path
        android:fillColor="#FFB020"
        android:pathData="M54,46l12,29l-12,-6l-12,6z" />
</vector>
