<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <foreground android:drawable="@drawable/icon_foreground" />
    <!-- The launcher uses only the alpha channel of this layer. -->
    <monochrome android:drawable="@drawable/icon_foreground" />
</adaptive-icon>
