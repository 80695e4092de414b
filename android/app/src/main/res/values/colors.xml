<resources>
    <color name="bootsplash_background">#d9f0ff</color>
</resources>
