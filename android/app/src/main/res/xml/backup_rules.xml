<?xml version="1.0" encoding="utf-8"?>
<!-- data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content xmlns:tools="http://schemas.android.com/tools" tools:ignore="FullBackupContent">
    <include domain="database" path="async-storage/databases/lissom-records" />
</full-backup-content>
