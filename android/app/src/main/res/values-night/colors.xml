<resources>
    <color name="ground">@color/ink</color>
</resources>
