<resources>
    <color name="accent">#61A6FA</color>
    <color name="window_background">#11141D</color>
</resources>
