<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#147D4F</color>
</resources>
