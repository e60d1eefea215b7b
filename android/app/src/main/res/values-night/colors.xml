<resources>
    <color name="control_accent">#C9F776</color>
    <color name="splash_background">#0B0B1E</color>
    <color name="window_background">#0B0B1E</color>
</resources>
