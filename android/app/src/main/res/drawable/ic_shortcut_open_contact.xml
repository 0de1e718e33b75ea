<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#EAF1FE" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M19.5,19.5a4.5,4.5 0,1 0,9 0a4.5,4.5 0,1 0,-9 0zM15.5,33c0,-6.5 17,-6.5 17,0"
        android:strokeColor="#1D4FD7"
        android:strokeLineCap="round"
        android:strokeWidth="2.5" />
</vector>
