<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from dev/icons by npm run generate:icons. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="#7240FF"
        android:endColor="#420FD6" />
</shape>
