<resources>
    <color name="brand">#0066D6</color>
    <color name="window_background">#FFFFFF</color>
    <color name="bootsplash_background">#0066d6</color>
</resources>
