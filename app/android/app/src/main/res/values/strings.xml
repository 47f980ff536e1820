<resources>
    <string name="app_name">Physio Booking</string>
</resources>
