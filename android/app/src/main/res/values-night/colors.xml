<resources>
    <color name="accent">#FFA96F</color>
    <color name="background">#1B1815</color>
</resources>
