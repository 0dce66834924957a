<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/canvas</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>

    <style name="AlarmTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:navigationBarColor">@color/alarm_canvas</item>
        <item name="android:statusBarColor">@color/alarm_canvas</item>
        <item name="android:textColor">@color/alarm_text</item>
        <item name="android:windowBackground">@color/alarm_canvas</item>
    </style>
</resources>
