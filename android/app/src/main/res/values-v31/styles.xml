<resources>
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">#101F51</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
    </style>
</resources>
