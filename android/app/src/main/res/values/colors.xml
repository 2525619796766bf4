<resources>
    <color name="brand">#2B3FD6</color>
</resources>
