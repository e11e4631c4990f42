<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="296"
    android:viewportHeight="296">
    <group
        android:translateX="36"
        android:translateY="36">
        <path
            android:pathData="M112 48A64 64 0 0 1 135 171.7"
            android:strokeColor="#22C55E"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
        <path
            android:pathData="M112 176A64 64 0 0 1 52.7 136"
            android:strokeColor="#FFC107"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
        <path
            android:pathData="M48 112A64 64 0 0 1 89 52.3"
            android:strokeColor="#FF7043"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
        <path
            android:fillColor="#22C55E"
            android:fillType="evenOdd"
            android:pathData="M135 88C108 88 92 99 92 117C92 127 98 133 108 133C125 133 135 116 135 88ZM96.8 126.6L116.7 105.8A1.75 1.75 0 0 1 119.3 108.2L99.3 129.1A1.75 1.75 0 0 1 96.8 126.6Z" />
    </group>
</vector>
