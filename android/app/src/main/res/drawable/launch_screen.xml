<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item
        android:width="192dp"
        android:height="192dp"
        android:drawable="@drawable/logo_foreground"
        android:gravity="center" />
</layer-list>
