<resources>
    <color name="accent">#2463EB</color>
    <color name="icon_background">#2463EB</color>
    <color name="window_background">#F1F5F9</color>
</resources>
