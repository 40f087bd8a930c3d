<resources>
    <color name="accent">#A3440A</color>
    <color name="background">#F6F1E8</color>
    <color name="launcher_background">#F6F1E8</color>
</resources>
