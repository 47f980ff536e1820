<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:pathData="M29 17a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z" android:fillColor="#FFFFFF" />
        <path android:pathData="M16 22q15 12 33 4M32 29l-2 10l-9 11m9 -11l10 3l2 9" android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
