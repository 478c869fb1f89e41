<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group
        android:rotation="-52"
        android:translateX="96"
        android:translateY="96">
        <path android:pathData="M-41.9,-3 A36,36 0 0 1 29.9,-3 H16.8 A23,23 0 0 0 -28.8,-3 Z M41.9,3 A36,36 0 0 1 -29.9,3 H-16.8 A23,23 0 0 0 28.8,3 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="-36"
                    android:startY="-10"
                    android:endX="36"
                    android:endY="10">
                    <item android:color="#DBA1FF" android:offset="0" />
                    <item android:color="#9095FF" android:offset="0.5" />
                    <item android:color="#8CF7FF" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-6.5,0 A6.5,6.5 0 1 0 6.5,0 A6.5,6.5 0 1 0 -6.5,0 Z" />
    </group>
</vector>
