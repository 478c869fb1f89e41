<resources>
    <string name="app_name">Offangle</string>
    <string name="voice_call_channel_name">Voice rooms</string>
</resources>
