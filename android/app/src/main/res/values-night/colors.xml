<resources>
    <color name="background">#000000</color>
    <color name="text">#FFFFFF</color>
    <color name="accent">#FF9670</color>
</resources>
