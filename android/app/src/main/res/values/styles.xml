<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Text cursors and selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Shown until the first React frame. Android 12 shows its own splash screen before that. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="s">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="s">@drawable/launch_logo</item>
    </style>

</resources>
