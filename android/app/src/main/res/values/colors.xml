<resources>
    <color name="icon_background">#1F6BFF</color>
    <color name="launch_background">#0F2A5C</color>
</resources>
