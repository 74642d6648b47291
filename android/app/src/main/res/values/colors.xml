<resources>
    <color name="bootsplash_background">#f5f2eb</color>
    <color name="primary">#1b6640</color>
</resources>
