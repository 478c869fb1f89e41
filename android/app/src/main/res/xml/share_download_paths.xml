<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's list, which lacks the external cache that react-native-view-shot may write to. -->
<paths>
    <cache-path name="cache" path="/" />
    <external-cache-path name="external_cache" path="/" />
</paths>
