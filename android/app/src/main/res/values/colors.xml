<resources>
    <color name="bootsplash_background">#0f3f4a</color>
</resources>
