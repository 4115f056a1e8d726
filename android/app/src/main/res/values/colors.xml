<!-- Made by scripts/icons.ts. -->
<resources>
    <color name="ground">#FAF8F4</color>
    <color name="surface">#FFFFFF</color>
    <color name="primary">#1F6F66</color>
    <color name="icon_ground">#1F6F66</color>
</resources>
