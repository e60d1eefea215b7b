<resources>
    <color name="control_accent">#2F2BB0</color>
    <color name="launcher_background">#0E0C5C</color>
    <color name="splash_background">#0E0C5C</color>
    <color name="window_background">#F4F4F9</color>
</resources>
