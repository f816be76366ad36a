def calculate_gst_paise(base_paise: int, gst_rate_basis_points: int) -> int:
    """Round half up, in integers."""
    return (base_paise * gst_rate_basis_points + 5000) // 10000
