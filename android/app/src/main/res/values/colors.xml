<resources>
    <color name="accent">#8cf7ff</color>
    <color name="bootsplash_background">#03052e</color>
</resources>
