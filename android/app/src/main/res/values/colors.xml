<resources>
    <color name="background">#121212</color>
    <color name="primary">#22C55E</color>
</resources>
