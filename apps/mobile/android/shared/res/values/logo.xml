<!-- The parts of assets/logo.svg, in its box of 96 × 96. -->
<resources>
    <string name="app_name" translatable="false">Fudemichi</string>
    <string name="logo_square" translatable="false">M24,0H72A24,24 0 0 1 96,24V72A24,24 0 0 1 72,96H24A24,24 0 0 1 0,72V24A24,24 0 0 1 24,0Z</string>
    <string name="logo_brush" translatable="false">M24 68C42 68 32 48 48 48S54 28 72 28</string>
    <color name="logo_green">#147D4F</color>
</resources>
