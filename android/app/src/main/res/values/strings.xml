<resources>
    <string name="app_name">Voice Do</string>
    <string name="alarm_channel_name">Alarms</string>
    <string name="alarm_ringing">Alarm</string>
    <string name="alarm_missed">Missed alarm</string>
    <string name="alarm_stop">Stop</string>
    <string name="shortcut_record">Record</string>
    <string name="shortcut_record_long">Record a note</string>
    <string-array name="shortcut_record_synonyms">
        <item>record</item>
        <item>recorder</item>
        <item>voice note</item>
    </string-array>
</resources>
