<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item android:width="128dp" android:height="128dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/icon_ground" />
        </shape>
    </item>
    <item
        android:width="192dp"
        android:height="192dp"
        android:gravity="center"
        android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
