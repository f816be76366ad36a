<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="2" android:translateY="2">
        <path
            android:pathData="M13,18 v14 a11,11 0 1 0 11,-11"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8,6.5 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 z" />
    </group>
</vector>
