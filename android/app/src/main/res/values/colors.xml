<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen_background">#F3F3F3</color>
    <color name="brand">#5921F2</color>
</resources>
