<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen_background">#000000</color>
    <color name="brand">#B49CFF</color>
</resources>
