<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible until the first render, so it equals the launch screen's colour. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The app draws its own text fields, with no underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- Tints the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
