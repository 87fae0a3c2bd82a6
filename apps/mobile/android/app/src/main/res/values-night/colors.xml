<resources>
    <color name="page">#161719</color>
    <color name="accent">#4FC48A</color>
</resources>
