<!-- Made by scripts/icons.ts. -->
<resources>
    <color name="ground">#121817</color>
    <color name="surface">#1D2524</color>
    <color name="primary">#7FD1C3</color>
    <color name="icon_ground">#1F6F66</color>
</resources>
