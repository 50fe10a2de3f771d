<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
