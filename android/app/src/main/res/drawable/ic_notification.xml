<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:rotation="-52"
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-41.9,-3 A36,36 0 0 1 29.9,-3 H16.8 A23,23 0 0 0 -28.8,-3 Z M41.9,3 A36,36 0 0 1 -29.9,3 H-16.8 A23,23 0 0 0 28.8,3 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-6.5,0 A6.5,6.5 0 1 0 6.5,0 A6.5,6.5 0 1 0 -6.5,0 Z" />
    </group>
</vector>
