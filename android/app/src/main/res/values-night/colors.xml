<resources>
    <color name="accent">#00E592</color>
    <color name="canvas">#0D1117</color>
</resources>
