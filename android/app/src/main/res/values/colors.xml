<resources>
    <color name="primary">#0A7476</color>
    <color name="background">#EAF4F2</color>
    <color name="bootsplash_background">#0A7476</color>
</resources>
