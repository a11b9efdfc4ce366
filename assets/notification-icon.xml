<?xml version="1.0" encoding="utf-8"?>
<!-- Android draws only the alpha channel of a small icon, so the face is cut out of the head. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M11.3,9 V5 H12.7 V9 Z M12,5.8 C11.9,2.6 14.1,0.9 17.6,1 C17.8,4.3 15.5,6.1 12,5.8 Z M12,6.4 C9.1,6.6 7.2,5.1 7.4,2.5 C10.3,2.4 12.1,3.8 12,6.4 Z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M4,15.4 A8,7.5 0 1 1 20,15.4 A8,7.5 0 1 1 4,15.4 Z M7,14.4 L7.9,13.5 Q8.9,14.6 9.9,13.5 L10.8,14.4 Q8.9,16.4 7,14.4 Z M13.2,14.4 L14.1,13.5 Q15.1,14.6 16.1,13.5 L17,14.4 Q15.1,16.4 13.2,14.4 Z M10,18.7 L10.9,17.8 Q12,18.9 13.1,17.8 L14,18.7 Q12,20.7 10,18.7 Z" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M2.3,15.6 A1.6,1.6 0 1 1 5.5,15.6 A1.6,1.6 0 1 1 2.3,15.6 Z M18.5,15.6 A1.6,1.6 0 1 1 21.7,15.6 A1.6,1.6 0 1 1 18.5,15.6 Z" />
</vector>
