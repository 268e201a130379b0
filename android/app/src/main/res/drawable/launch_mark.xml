<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from dev/icons by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M35,38H73M54,38V75"
            android:strokeAlpha="1"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M43.5,49V65M64.5,49V65"
            android:strokeAlpha="0.78"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M34,49V55M74,49V55"
            android:strokeAlpha="0.52"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
