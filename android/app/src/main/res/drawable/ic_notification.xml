<!-- Made by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="1.25" android:scaleY="1.25">
        <path android:fillColor="#FFFFFF" android:pathData="M66 14C46 16 32 30 32 49C32 62 37 74 45 85.4C45.7 86.4 47 85.9 46.8 84.7C45 75 44 66 45.5 59C47.5 50 58 47 73 52.5C74.4 53 75.1 51.5 74 50.6C68 45.5 61 43 53 41.5C47.5 40.5 44.5 38 44.8 33.5C45.3 26 54 20 66.4 16C67.7 15.6 67.3 13.9 66 14Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M49.5 31.5A7 7 0 1 0 63.5 31.5A7 7 0 1 0 49.5 31.5Z" />
    </group>
</vector>
