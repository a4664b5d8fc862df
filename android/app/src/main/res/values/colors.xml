<!-- From packages/core/src/tokens.js. -->
<resources>
    <color name="brand_primary">#10375C</color>
    <color name="brand_accent">#F2A154</color>
    <color name="brand_secondary_text">#C5D4E5</color>
</resources>
