<resources>
    <color name="accent">#1368D8</color>
    <color name="canvas">#F8FAFC</color>

    <color name="logo_tile">#1368D8</color>
    <color name="logo_mark">#FFFFFF</color>

    <!-- The alarm screen uses the dark theme at any time of day. -->
    <color name="alarm_accent">#00E592</color>
    <color name="alarm_canvas">#0D1117</color>
    <color name="alarm_on_accent">#04140D</color>
    <color name="alarm_text">#F8FAFC</color>
</resources>
