<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M13,18 v14 a11,11 0 1 0 11,-11"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7.5" />
        <path
            android:fillColor="#F0A03C"
            android:pathData="M8,6.5 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 z" />
    </group>
</vector>
