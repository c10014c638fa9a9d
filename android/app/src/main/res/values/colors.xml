<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#B42318</color>
</resources>
