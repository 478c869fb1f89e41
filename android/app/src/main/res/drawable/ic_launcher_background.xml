<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <path android:pathData="M0,0 H192 V192 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="32"
                android:startY="32"
                android:endX="160"
                android:endY="160">
                <item android:color="#262478" android:offset="0" />
                <item android:color="#03052E" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:pathData="M0,0 H192 V192 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="96"
                android:centerY="96"
                android:gradientRadius="64">
                <item android:color="#599095FF" android:offset="0" />
                <item android:color="#009095FF" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
