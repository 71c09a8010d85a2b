<resources>
    <color name="ink">#0E0D10</color>
    <color name="ground">#FAF6EE</color>
</resources>
