<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Only what is included is copied. -->
<full-backup-content>
    <include domain="database" path="async-storage/databases/lissom-records" />
</full-backup-content>
