<resources>
    <color name="background">#FFFFFF</color>
    <color name="text">#000000</color>
    <color name="accent">#B42318</color>
</resources>
